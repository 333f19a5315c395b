import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useGetMailStatusQuery, type AlertSettings } from '../../../redux/api';
import { alertKinds, alertKindStyles } from './alertKinds';

const digestHours = [5, 6, 7, 8, 9, 10, 11];

interface AlertSettingsFormProps {
  settings: AlertSettings;
  isDisabled: boolean;
  onChange(changes: Partial<AlertSettings>): void;
}

export function AlertSettingsForm({
  settings,
  isDisabled,
  onChange,
}: AlertSettingsFormProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { toMoment, formatTime } = useDateFormat();
  const isMailMissing = useGetMailStatusQuery().data?.isConfigured === false;
  const [isChoosingHour, setIsChoosingHour] = useState(false);
  const hasDigest = [...settings.appKinds, ...settings.emailKinds].includes(
    'digest',
  );
  const formatHour = (hour: number): string =>
    formatTime(toMoment().hour(hour).minute(0).valueOf());

  function renderSwitches(channel: 'appKinds' | 'emailKinds'): ReactElement {
    const enabledKinds = settings[channel];
    return (
      <Card isList role="group" aria-label={t(`settings.${channel}`)}>
        {alertKinds.map(kind => (
          <SwitchRow
            key={kind}
            icon={alertKindStyles[kind].icon}
            title={t(`kinds.${kind}.name`)}
            subtitle={
              channel === 'appKinds' ? t(`kinds.${kind}.condition`) : undefined
            }
            isOn={enabledKinds.includes(kind)}
            disabled={isDisabled}
            onChange={isOn =>
              onChange({
                [channel]: isOn
                  ? [...enabledKinds, kind]
                  : enabledKinds.filter(enabled => enabled !== kind),
              })
            }
          />
        ))}
      </Card>
    );
  }

  return (
    <ScrollContent>
      <Typography color="textSecondary">{t('settings.description')}</Typography>
      <Section title={t('settings.appKinds')}>
        {renderSwitches('appKinds')}
      </Section>
      <Section title={t('settings.emailKinds')}>
        {isMailMissing ? (
          <Banner message={t('settings.mailMissing')} />
        ) : (
          <>
            {renderSwitches('emailKinds')}
            <Typography variant="caption" color="textSecondary">
              {t('settings.mailInterval')}
            </Typography>
          </>
        )}
      </Section>
      {hasDigest && (
        <Card isList>
          <ListRow
            icon={Clock}
            title={t('settings.digestHour')}
            value={formatHour(settings.digestHour)}
            disabled={isDisabled}
            onPress={() => setIsChoosingHour(true)}
          />
        </Card>
      )}
      {isChoosingHour && (
        <OptionSheet
          title={t('settings.digestHour')}
          options={digestHours.map(value => ({
            value,
            label: formatHour(value),
          }))}
          selectedValue={settings.digestHour}
          onSelect={digestHour => onChange({ digestHour })}
          onClose={() => setIsChoosingHour(false)}
        />
      )}
    </ScrollContent>
  );
}
