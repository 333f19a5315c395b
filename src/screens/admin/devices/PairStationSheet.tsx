import Joi from 'joi';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { SelectField } from '../../../components/inputs/SelectField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useAccount } from '../../../hooks/useAccount';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  useCreatePairingCodeMutation,
  useListDevicesQuery,
  type CreatePairingCodeRequest,
  type Device,
  type PairingCode,
} from '../../../redux/api';
import { nameSchema, requiredTextSchema } from '../../../utils/fieldSchemas';
import { PairingCodeSheet } from './PairingCodeSheet';

const schema = Joi.object<CreatePairingCodeRequest>({
  name: nameSchema,
  siteId: requiredTextSchema,
});

interface PairStationSheetProps {
  onPaired(device: Device): void;
  onClose(): void;
}

/** Asks for the station's name and site, then shows its pairing code. */
export function PairStationSheet({
  onPaired,
  onClose,
}: PairStationSheetProps): ReactElement {
  const { t } = useTranslation('devices');
  const { sites } = useAccount();
  const deviceCount = useListDevicesQuery({}).data?.items.length ?? 0;
  const [createPairingCode] = useCreatePairingCodeMutation();
  const [pairingCode, setPairingCode] = useState<PairingCode>();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const form = useValidatedForm({
    schema,
    defaultValues: {
      name: t('pair.defaultName', { number: deviceCount + 1 }),
      siteId: sites.length === 1 ? sites[0].id : '',
    },
    onSubmit: async createPairingCodeRequest =>
      setPairingCode(
        await createPairingCode({ createPairingCodeRequest }).unwrap(),
      ),
  });
  const siteControl = useController({ control: form.control, name: 'siteId' });
  const site = sites.find(({ id }) => id === siteControl.field.value);

  if (pairingCode && site) {
    return (
      <PairingCodeSheet
        key={pairingCode.id}
        pairingCode={pairingCode}
        siteName={site.name}
        isRenewing={form.isSubmitting}
        renewError={form.submitError}
        onRenew={form.submit}
        onPaired={onPaired}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      <FormSheet
        form={form}
        title={t('pair.title')}
        description={t('pair.formDescription')}
        confirmLabel={t('pair.showCode')}
        onClose={onClose}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('nameLabel')}
          placeholder={t('namePlaceholder')}
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
        <SelectField
          label={t('pair.site')}
          icon={MapPin}
          value={site?.name}
          placeholder={t('pair.chooseSite')}
          error={siteControl.fieldState.error && t('pair.siteRequired')}
          onPress={() => setIsChoosingSite(true)}
        />
      </FormSheet>
      {isChoosingSite && (
        <OptionSheet
          title={t('pair.chooseSite')}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={site?.id}
          onSelect={siteControl.field.onChange}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </>
  );
}
