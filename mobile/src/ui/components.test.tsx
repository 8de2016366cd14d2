import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal, Platform} from 'react-native';
import {ActionSheet, Button, Composer, ImageViewer, TextField} from '.';

function ControlledInput({component: Component, ...props}) {
  const [value, setValue] = useState('');
  return <Component {...props} value={value} onChangeText={setValue} />;
}

test('TextField counts code points and keeps text past maxLength', async () => {
  render(<ControlledInput component={TextField} label="Note" maxLength={3} />);

  fireEvent.changeText(screen.getByLabelText('Note'), '🎷🎷🎷');
  expect(screen.getByText('3/3')).toBeOnTheScreen();
  expect(screen.queryByText(/Too long/)).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Note'), '🎷🎷🎷🎷');
  expect(await screen.findByText(/Too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('🎷🎷🎷🎷');
  expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
});

test('Composer sends trimmed text, and refuses invisible or overlong text', async () => {
  const onSend = jest.fn();
  render(
    <ControlledInput
      component={Composer}
      placeholder="Message"
      maxLength={5}
      onSend={onSend}
    />,
  );

  for (const text of [' \u200B\n', 'too long', ' hello\n']) {
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
    fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  }

  expect(onSend.mock.calls).toEqual([['hello']]);
});

test('Button ignores presses while busy', () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Save', busy: true}));

  expect(onPress).not.toHaveBeenCalled();
});

test('ActionSheet runs the action once, after the modal is dismissed', async () => {
  const onPress = jest.fn();
  function Menu() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[{title: 'Report', onPress}]}
      />
    );
  }
  render(<Menu />);

  fireEvent.press(screen.getByRole('button', {name: 'Report'}));
  expect(onPress).not.toHaveBeenCalled();
  await waitFor(
    () => expect(screen.queryByText('Report')).not.toBeOnTheScreen(),
    {timeout: 20_000},
  );
  if (Platform.OS === 'ios') {
    expect(onPress).not.toHaveBeenCalled();
    // The Modal mock does not emit the native dismissal event.
    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  }

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ImageViewer opens at initialIndex and wraps past the last image', async () => {
  const images = ['a', 'b'].map(id => ({
    id,
    url: `${id}.jpg`,
    thumbnailUrl: `${id}.jpg`,
  }));
  render(
    <ImageViewer
      visible
      images={images}
      initialIndex={1}
      onClose={jest.fn()}
    />,
  );
  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Next photo'}));

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});
