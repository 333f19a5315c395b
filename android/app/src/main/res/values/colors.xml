<resources>
    <color name="brand_green">#62C268</color>
    <color name="accent">#1F7A2E</color>
    <color name="bootsplash_background">#000000</color>
</resources>
