import { fireEvent, screen } from '@testing-library/react-native';
import {
  createEmployee,
  createPage,
  mockApi,
  renderScreen,
} from '../../testing';
import { EmployeePickerSheet } from './EmployeePickerSheet';

const amara = createEmployee();
const applicant = createEmployee({
  id: 'employee-2',
  name: 'Ravi Menon',
  status: 'pending',
});

function renderPicker() {
  const props = {
    onSelect: jest.fn(),
    onSelectEveryone: jest.fn(),
    onClose: jest.fn(),
  };
  const api = mockApi({ 'GET /employees': createPage([amara, applicant]) });
  renderScreen(() => <EmployeePickerSheet {...props} />, { api });
  return props;
}

it('selects an employee and closes', async () => {
  const { onSelect, onClose } = renderPicker();

  fireEvent.press(await screen.findByText('Amara Okafor'));

  expect(onSelect).toHaveBeenCalledWith(amara);
  expect(onClose).toHaveBeenCalled();
});

it('selects everyone', async () => {
  const { onSelectEveryone } = renderPicker();

  fireEvent.press(await screen.findByText('Everyone'));

  expect(onSelectEveryone).toHaveBeenCalled();
});

it('leaves out an employee who is not approved', async () => {
  renderPicker();

  await screen.findByText('Amara Okafor');

  expect(screen.queryByText('Ravi Menon')).toBeNull();
});
