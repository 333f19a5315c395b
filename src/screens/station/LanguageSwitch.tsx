import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { languageNames, languages } from '../../i18n/languages';

/** Offers the next language, by its own name. */
export function LanguageSwitch({
  onSwitch,
}: {
  onSwitch(): void;
}): ReactElement {
  const { i18n } = useTranslation();
  const index = languages.findIndex(language => language === i18n.language);
  const nextLanguage = languages[(index + 1) % languages.length];
  return (
    <Button
      label={languageNames[nextLanguage]}
      icon={Languages}
      variant="link"
      onPress={() => {
        void i18n.changeLanguage(nextLanguage);
        onSwitch();
      }}
    />
  );
}
