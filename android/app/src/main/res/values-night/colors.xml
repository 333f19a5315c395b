<resources>
    <color name="accent">@color/brand_green</color>
</resources>
