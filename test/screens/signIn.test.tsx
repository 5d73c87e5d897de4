import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

test('a server that does not answer leaves the form filled in, with a retry message', async () => {
  renderApp({
    backend: {
      address: 'http://brifka.test',
      send: async () => ({ status: null, cause: 'timeout' }),
    },
    socket: { open() {}, close() {}, send: () => false, subscribe: () => () => {} },
  });
  fireEvent.changeText(await screen.findByLabelText('Work email'), 'ada@loupe.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a folded parcel paper');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('The server is taking too long. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('ada@loupe.example');
});
