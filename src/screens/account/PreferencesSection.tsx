import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/images/Icon';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  defaultLanguage,
  languageNames,
  languages,
} from '../../i18n/languages';
import {
  languageChanged,
  selectLanguageSetting,
  selectThemeSetting,
  themeChanged,
  type LanguageSetting,
  type ThemeSetting,
} from '../../redux/slices/settingsSlice';

/** This phone's theme and language. */
export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const theme = useAppSelector(selectThemeSetting);
  const language = useAppSelector(selectLanguageSetting);

  return (
    <Section title={t('preferences.title')}>
      <Card isList>
        <OptionRow<ThemeSetting>
          title={t('preferences.theme')}
          icon={SunMoon}
          options={[
            { value: 'dark', label: t('preferences.dark') },
            { value: 'light', label: t('preferences.light') },
            { value: 'system', label: t('preferences.system') },
          ]}
          selectedValue={theme}
          onSelect={value => dispatch(themeChanged(value))}
        />
        <OptionRow<LanguageSetting>
          title={t('preferences.language')}
          icon={Languages}
          options={[
            ...languages.map(value => ({
              value,
              label: languageNames[value],
              description:
                value === defaultLanguage
                  ? undefined
                  : t('preferences.machineTranslated'),
            })),
            { value: 'system', label: t('preferences.system') },
          ]}
          selectedValue={language}
          onSelect={value => dispatch(languageChanged(value))}
        />
      </Card>
    </Section>
  );
}

interface OptionRowProps<Value> {
  title: string;
  icon: IconComponent;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

function OptionRow<Value>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
