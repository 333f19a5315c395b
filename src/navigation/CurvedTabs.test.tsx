import { act, screen } from '@testing-library/react-native';
import House from 'lucide-react-native/icons/house';
import { Dimensions, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { renderScreen } from '../testing';
import { CurvedTabs } from './CurvedTabs';

function EmptyScreen() {
  return null;
}

function Tabs() {
  const tab = { label: 'Tab', icon: House, component: EmptyScreen };
  return (
    <CurvedTabs
      leftTab={{ ...tab, name: 'Left' }}
      rightTab={{ ...tab, name: 'Right' }}
      centerButton={<View />}
      onSelect={jest.fn()}
    />
  );
}

function resizeWindow(width) {
  const window = { width, height: 900, scale: 2, fontScale: 1 };
  return act(async () => Dimensions.set({ window }));
}

it('draws the bar again when the window narrows without rotating', async () => {
  await resizeWindow(700);
  renderScreen(Tabs);

  await resizeWindow(340);

  const widths = screen.UNSAFE_getAllByType(Svg).map(svg => svg.props.width);
  expect(Math.max(...widths)).toBe(340);
});
