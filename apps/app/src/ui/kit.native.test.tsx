import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import {
  BarChart,
  Button,
  confirm,
  DateField,
  FormNumberField,
  FormSelect,
  LineChart,
  OverlayHost,
  toast,
} from './index.ts';

const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));

test('a form shows an error beside its field, keeps the input, and submits what was typed and chosen', async () => {
  const onSubmit = jest.fn();
  const resolver = (values) => ({ values, errors: values.gas ? {} : { gas: { message: 'Choose a gas.' } } });
  function Form() {
    const { control, handleSubmit } = useForm({ resolver });
    return (
      <>
        <FormNumberField control={control} name="depth" label="Depth" unit="m" />
        <FormSelect control={control} name="gas" label="Gas" options={[{ value: 'air', label: 'Air' }]} />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      </>
    );
  }
  render(<Form />);

  await userEvent.type(screen.getByLabelText('Depth'), '18,5');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a gas.');

  await press('Gas: Choose');
  await press('Air', 'radio');
  await press('Save');
  expect(onSubmit.mock.calls).toEqual([[{ depth: '18,5', gas: 'air' }]]);
});

test("the platform's date picker gives the day that was picked, even late at night", async () => {
  const onChange = jest.fn();
  const picked = new Date(2024, 2, 31, 23, 50);
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  }
  render(<DateField label="Date" value="2024-03-01" onChange={onChange} />);

  await press(/^Date: /);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, picked);
    await press('Done');
  }

  expect(onChange.mock.calls).toEqual([['2024-03-31']]);
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('%s answers a question with %s', async (button, expected) => {
  const answer = confirm({ title: 'Delete this dive?', confirmLabel: 'Delete' });
  render(<OverlayHost />);

  await press(button);

  expect(await answer).toBe(expected);
  expect(screen.queryByText('Delete this dive?')).toBeNull();
});

test("a toast's action runs and closes it", async () => {
  const undo = jest.fn();
  render(<OverlayHost />);
  act(() => toast('Dive deleted', { action: { label: 'Undo', onPress: undo } }));

  await press('Undo');

  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Dive deleted')).toBeNull();
});

test.each([BarChart, LineChart])('%p draws a round axis once it has a width', async (Chart) => {
  render(
    <Chart
      label="Dives"
      data={[
        { label: 'Jan', value: 3 },
        { label: 'Feb', value: 17 },
      ]}
    />,
  );

  fireEvent(screen.getByLabelText('Dives. Jan: 3, Feb: 17'), 'layout', { nativeEvent: { layout: { width: 360 } } });

  expect(await screen.findByText('20')).toBeOnTheScreen();
});
