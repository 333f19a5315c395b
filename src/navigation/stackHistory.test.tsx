import { act, screen } from '@testing-library/react-native';
import { Button } from '../components/buttons/Button';
import { CorrectMarkScreen } from '../screens/admin/corrections/form/CorrectMarkScreen';
import { ExportButton } from '../screens/admin/reports/ExportButton';
import { createMark, mockApi, pressButton, renderScreen } from '../testing';
import { ScreenStack } from './ScreenStack';

/** A screen whose one button opens the route `name`. */
function createLinkScreen(name, params = undefined) {
  return ({ navigation }) => (
    <Button
      label={`Open ${name}`}
      onPress={() => navigation.navigate(name, params)}
    />
  );
}

function renderStack(screens, routes) {
  renderScreen(() => <ScreenStack screens={screens} />, {
    api: mockApi(routes),
  });
}

it('keeps the screen below a form that was left while it saved', async () => {
  let answerRequest;
  const draft = { action: 'void', mark: createMark(), reason: 'Wrong person' };
  renderStack(
    {
      AdminTabs: createLinkScreen('WorkDay'),
      WorkDay: createLinkScreen('CorrectMark', draft),
      CorrectMark: CorrectMarkScreen,
    },
    {
      'POST /corrections': () =>
        new Promise(resolve => (answerRequest = resolve)),
    },
  );
  await pressButton('Open WorkDay');
  await pressButton('Open CorrectMark');
  await pressButton('Void mark');
  await pressButton('Back');

  await act(async () => answerRequest({}));

  expect(screen.getByText('Open CorrectMark')).toBeVisible();
});

it('closes the pay period on "Review first"', async () => {
  const range = { from: '2027-01-04', to: '2027-01-10' };
  renderStack(
    {
      AdminTabs: createLinkScreen('PayPeriod'),
      PayPeriod: () => <ExportButton file="payPeriod" filter={range} />,
    },
    {
      'GET /reports/export-check': {
        missingOutCount: 1,
        stillInCount: 0,
        openReviewCount: 0,
        stations: [],
      },
    },
  );
  await pressButton('Open PayPeriod');
  await pressButton('Export CSV');

  await pressButton('Review first');

  expect(
    screen.queryByText('Export CSV', { includeHiddenElements: true }),
  ).toBeNull();
});
