import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { createNetworkError, renderScreen } from '../../testing';
import { PagedList } from './PagedList';

/** Renders a list with one loaded page of two, and scrolls to its end. */
async function renderAtEnd(initialState) {
  const fetchNextPage = jest.fn();
  let setState;

  function TestScreen() {
    const [state, updateState] = useState(initialState);
    setState = updateState;
    const query = {
      currentData: { pages: [{ items: ['Amara'], nextCursor: 'cursor' }] },
      hasNextPage: true,
      fetchNextPage,
      ...state,
    };
    return (
      <PagedList
        query={query}
        getKey={name => name}
        renderItem={name => <Text>{name}</Text>}
      />
    );
  }

  renderScreen(TestScreen);
  await screen.findByText('Amara');
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  return { fetchNextPage, setState };
}

it('requests the next page once a refetch in progress has ended', async () => {
  const { fetchNextPage, setState } = await renderAtEnd({ isFetching: true });
  expect(fetchNextPage).not.toHaveBeenCalled();

  act(() => setState({ isFetching: false }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it('requests a failed page again only on "Try again"', async () => {
  const { fetchNextPage } = await renderAtEnd({
    error: createNetworkError(),
    isFetchNextPageError: true,
  });
  expect(fetchNextPage).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Try again'));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
