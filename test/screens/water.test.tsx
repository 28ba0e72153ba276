import { fireEvent, screen } from '@testing-library/react-native';
import { selectWaterLogs } from '../../src/database/waterRepository';
import { captureConsole } from '../captureConsole';
import {
  advanceTimers,
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderOnboardedApp,
} from '../renderApp';
import { addCustomAmount, openWaterTab } from '../waterSteps';

async function selectDay(label: RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

describe('Water tab', () => {
  test('a glass replaces the empty state and counts towards the goal', async () => {
    await openWaterTab();
    expect(screen.getByText('No water logged yet')).toBeOnTheScreen();

    await pressButton('+250 ml');

    expect(screen.getByText('1 of 10 glasses · 2,200 ml to go')).toBeOnTheScreen();
    expect(screen.getByLabelText('250 ml, 08:30')).toBeOnTheScreen();
  });

  test('a second press during the first write adds a second glass', async () => {
    await openWaterTab();

    fireEvent.press(screen.getByRole('button', { name: '+250 ml' }));
    await pressButton('+250 ml');

    expect(screen.getByText('2 of 10 glasses · 1,950 ml to go')).toBeOnTheScreen();
  });

  test('imperial amounts add up in fl oz', async () => {
    await openWaterTab('undetermined', { unit: 'imperial' });

    await pressButton('+8 fl oz');
    await pressButton('Custom amount');
    await pressControl('radio', '16 fl oz');
    await pressButton('Add water');

    expect(screen.getByText('3 of 11 glasses · 58 fl oz to go')).toBeOnTheScreen();
  });

  test('an amount out of range shows the range at the field', async () => {
    await openWaterTab();

    await addCustomAmount('2500');

    expect(screen.getByText('Enter an amount between 10 and 2000 ml')).toBeOnTheScreen();
  });

  test('closing the sheet asks before discarding a typed amount', async () => {
    await openWaterTab();
    await pressButton('Custom amount');
    await fillField('Amount', '420');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Return followed by the button logs a custom amount once', async () => {
    await openWaterTab();
    await pressButton('Custom amount');
    await fillField('Amount', '330');

    fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
    await pressButton('Add water');

    expect(screen.getAllByLabelText('330 ml, 08:30').length).toBe(1);
  });

  test('a failed save keeps the typed amount', async () => {
    const { database } = await openWaterTab();
    captureConsole('error');
    jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await addCustomAmount('330');

    expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('330');
  });

  test('Undo restores a deleted log with its time', async () => {
    const { clock } = await openWaterTab();
    await addCustomAmount('330');
    clock.advanceTime(3_600_000);
    await pressButton('Delete 330 ml, 08:30');
    expect(screen.getByText('No water logged yet')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByLabelText('330 ml, 08:30')).toBeOnTheScreen();
  });

  test('a goal lowered below the total shows the excess', async () => {
    await openWaterTab();
    await addCustomAmount('800');

    await pressButton('Edit water goal');
    await fillField('Daily goal', '500');
    await pressButton('Save goal');

    expect(screen.getByText('Goal reached · 300 ml extra')).toBeOnTheScreen();
  });

  test('only the log that reaches the goal plays the success haptic', async () => {
    const { haptics } = await openWaterTab();
    await addCustomAmount('2000');

    for (let count = 0; count < 3; count++) await pressButton('Add a glass');

    expect(haptics.playedEffects.slice(-3)).toEqual(['light', 'success', 'light']);
  });

  test('after midnight a glass goes to the new day', async () => {
    const { clock, database } = await openWaterTab();
    await addCustomAmount('2000');
    clock.setTime('2027-01-10T00:01');
    await advanceTimers(1000);

    await pressButton('+250 ml');

    expect(await selectWaterLogs(database, '2027-01-10')).toMatchObject([{ ml: 250 }]);
    expect(screen.getByText('1 of 10 glasses · 2,200 ml to go')).toBeOnTheScreen();
  });
});

describe('the card on Today', () => {
  test('logs a glass in one tap', async () => {
    await renderOnboardedApp();

    await pressButton('+250 ml of water');

    expect(screen.getByRole('button', { name: 'Water: 250/2,450 ml' })).toBeOnTheScreen();
  });

  test('Undo removes the glass', async () => {
    await renderOnboardedApp();
    await pressButton('+250 ml of water');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Water: 0/2,450 ml' })).toBeOnTheScreen();
  });

  test('logs to a selected earlier day, and opens its log', async () => {
    await renderOnboardedApp();
    await selectDay(/^Thursday.* 7 January/);

    await pressButton('+250 ml of water');
    await pressButton(/^Water: /);

    expect(screen.getByText('Water on 7 Jan')).toBeOnTheScreen();
    expect(screen.getByLabelText('250 ml, Added later')).toBeOnTheScreen();
  });

  test('offers no logging on a future day', async () => {
    await renderOnboardedApp();

    await selectDay(/^Sunday.* 10 January/);

    expect(screen.queryByRole('button', { name: '+250 ml of water' })).toBeNull();
  });
});
