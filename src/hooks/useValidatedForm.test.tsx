import { screen } from '@testing-library/react-native';
import Joi from 'joi';
import { Text } from 'react-native';
import { Button } from '../components/buttons/Button';
import { FormTextField } from '../components/inputs/FormTextField';
import { languageChanged } from '../redux/slices/settingsSlice';
import {
  createTestStore,
  createValidationError,
  pressButton,
  renderScreen,
} from '../testing';
import { useValidatedForm } from './useValidatedForm';

async function submitRejectedForm(violations, language = 'en') {
  function Form() {
    const form = useValidatedForm({
      schema: Joi.object().unknown(),
      defaultValues: { name: 'Ana', email: 'ana@example.com' },
      onSubmit: () =>
        Promise.reject(createValidationError(violations).toDetails()),
    });
    return (
      <>
        <FormTextField control={form.control} name="name" label="Name" />
        <FormTextField control={form.control} name="email" label="E-mail" />
        <Text testID="submit-error">{form.submitError}</Text>
        <Button label="Save" onPress={form.submit} />
      </>
    );
  }
  const context = createTestStore();
  context.store.dispatch(languageChanged(language));
  renderScreen(Form, { context });
  await pressButton('Save');
}

it('gives each rejected field its own reason', async () => {
  await submitRejectedForm({
    name: { rule: 'max_length', limit: 60 },
    email: { rule: 'email' },
  });

  expect(screen.getByText('Use at most 60 characters')).toBeVisible();
  expect(screen.getByText(/^Enter an e-mail address/)).toBeVisible();
  expect(screen.getByTestId('submit-error')).toBeEmptyElement();
});

it('gives the reason in Spanish', async () => {
  await submitRejectedForm({ name: { rule: 'max_length', limit: 60 } }, 'es');

  expect(screen.getByText('Usa como máximo 60 caracteres')).toBeVisible();
});

it('gives the reason below the form when it lacks the field', async () => {
  await submitRejectedForm({ at: { rule: 'max_age', limit: 90 } });

  expect(screen.getByTestId('submit-error')).toHaveTextContent(
    'Choose a day in the last 90 days',
  );
});

it('shows a general message for an unknown rule', async () => {
  await submitRejectedForm({ name: { rule: 'future_rule' } });

  expect(screen.getByText(/^This was not accepted/)).toBeVisible();
});
