import { render, screen } from '@testing-library/react-native';

import { PdfView } from '../PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdf() {
  const callbacks = { onPageChange: jest.fn(), onPasswordRequired: jest.fn(), onError: jest.fn() };
  render(<PdfView uri="file:///cache/scan" password="1234" {...callbacks} />);
  return callbacks;
}

test('opens the local file with certificate validation on', () => {
  renderPdf();
  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///cache/scan' },
    password: '1234',
    trustAllCerts: false,
  });
});

test('reports the page count after loading', () => {
  const { onPageChange } = renderPdf();
  screen.root.props.onLoadComplete(6);
  expect(onPageChange).toHaveBeenCalledWith(1, 6);
});

test.each([
  ['Password required or incorrect password.', [1, 0]],
  ['Load pdf failed.', [0, 1]],
])('classifies the error "%s"', (message, expectedCallCounts) => {
  const { onPasswordRequired, onError } = renderPdf();
  screen.root.props.onError(new Error(message));
  expect([onPasswordRequired.mock.calls.length, onError.mock.calls.length]).toEqual(expectedCallCounts);
});
