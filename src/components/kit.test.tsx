import BottomSheet from '@gorhom/bottom-sheet';
import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { z } from 'zod';
import { useFeedback } from '../context/feedback';
import { ServicesContext } from '../context/services';
import { DEFAULT_PREFERENCES } from '../modules/preferences/preferences';
import { Presentation } from './app/Presentation';
import { ChoiceField } from './fields/ChoiceField';
import { NumberFields } from './fields/NumberFields';
import { Page } from './layout/Page';
import {
  Button,
  FilterButton,
  Fold,
  ProgressBar,
  Sheet,
  StepButtons,
  Text,
  WhenReached,
} from './ui';

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

const Stack = createNativeStackNavigator();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const control = (name, role = 'button') => screen.queryByRole(role, { name });

async function tap(name, role?) {
  fireEvent.press(control(name, role));
  await wait(500);
}

/** Shows a component as a screen with a form, and returns the app's feedback. */
async function show(Content, { language = 'en', defaultValues = {} } = {}) {
  const onFeedback = jest.fn();
  function Home() {
    const feedback = useFeedback();
    useEffect(() => void onFeedback(feedback), [feedback]);
    return (
      <FormProvider {...useForm({ defaultValues })}>
        <Content />
      </FormProvider>
    );
  }
  render(
    <ServicesContext value={{ deviceLocales: () => [language] }}>
      <Presentation preferences={DEFAULT_PREFERENCES}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={Home} />
          </Stack.Navigator>
        </NavigationContainer>
      </Presentation>
    </ServicesContext>,
  );
  await wait(0);
  return onFeedback.mock.lastCall[0];
}

function Opener(sheet) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      {isOpen && <Sheet label="Needles" onClose={() => setOpen(false)} {...sheet} />}
    </>
  );
}

describe('an overlay', () => {
  const focusedText = () =>
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.children;

  it('hides what lies behind it from a screen reader, and takes the focus', async () => {
    const { ask } = await show(Opener);
    await tap('Open');
    expect(control('Open')).toBeNull();
    expect(focusedText()).toBe('Needles');

    act(() => void ask({ title: 'Sure?', message: '', answers: [{ label: 'Yes', value: 1 }] }));
    await wait(500);
    expect(control('Close')).toBeNull();
    expect(focusedText()).toBe('Sure?');

    await tap('Cancel');
    expect(focusedText()).toBe('Needles');
    await tap('Close');
    expect(control('Open')).toBeOnTheScreen();
  });

  it('reaches its screen’s form, navigation and feedback', async () => {
    function Inside() {
      const navigation = useNavigation();
      const { notify } = useFeedback();
      return (
        <>
          <ChoiceField name="plug" label="Plug" segments={[{ value: 'lean', label: 'Lean' }]} />
          <Button
            label="Where?"
            onPress={() => notify({ message: navigation.getState().routeNames[0] })}
          />
        </>
      );
    }
    await show(() => <Opener children={<Inside />} />, { defaultValues: { plug: 'lean' } });
    await tap('Open');
    expect(control('Lean', 'radio')).toBeChecked();
    await tap('Lean', 'radio');
    expect(control('Lean', 'radio')).not.toBeChecked();
    await tap('Where?');
    await tap('Close');
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  const reportOpen = () => act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(0));

  it('computes its list only once it has opened', async () => {
    await show(() => <Opener holdsList children={<Text>K98</Text>} />);
    fireEvent.press(control('Open'));
    expect(screen.queryByText('K98')).toBeNull();
    reportOpen();
    expect(screen.getByText('K98')).toBeOnTheScreen();
  });

  it('is told to open again until it has', async () => {
    const snap = jest.spyOn(BottomSheet.prototype, 'snapToIndex');
    await show(Opener);
    await tap('Open');
    expect(snap.mock.calls).toEqual([[0]]);
    reportOpen();
    await wait(2000);
    expect(snap).toHaveBeenCalledTimes(1);
  });

  it('keeps its header outside the scroll view', async () => {
    await show(Opener);
    await tap('Open');
    expect(control('Close')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(ScrollView).findAllByProps({ 'aria-label': 'Close' })).toEqual(
      [],
    );
  });
});

describe('a toast', () => {
  const deleted = { message: 'Deleted', action: { label: 'Undo', onPress: () => {} } };

  it('gets its full time after one that said the same', async () => {
    const { notify } = await show(View);
    act(() => notify(deleted));
    await wait(8000);
    act(() => notify(deleted));
    await wait(9500);
    expect(control('Undo')).toBeOnTheScreen();
    await wait(1500);
    expect(control('Undo')).toBeNull();
  });

  it('gives way to the toast that its action brings', async () => {
    const { notify } = await show(View);
    const onPress = () => notify({ message: 'Restored' });
    act(() => notify({ ...deleted, action: { label: 'Undo', onPress } }));
    await tap('Undo');
    expect(screen.getByText('Restored')).toBeOnTheScreen();
  });

  it('stands above a keyboard that was up before it', async () => {
    const { notify } = await show(View);
    const layer = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
    fireEvent(layer(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
    act(() =>
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
        endCoordinates: { screenY: 500, height: 300 },
      }),
    );
    await wait(100);
    act(() => notify(deleted));
    await wait(500);
    expect(layer()).toContainElement(screen.getByText('Deleted'));
    expect(layer()).toHaveStyle({ paddingBottom: 300 });
  });
});

it('leads through number fields with a key in the user’s language', async () => {
  const spec = { schema: z.number().min(0).max(900), quantity: 'temperature' };
  const empty = { text: '', exact: null };
  await show(
    () => <NumberFields specs={{ a: spec, b: spec }} rows={[['b'], ['a']]} labelOf={String} />,
    {
      language: 'fr',
      defaultValues: { a: empty, b: empty },
    },
  );
  expect(screen.getByLabelText('b (°C)')).toHaveProp('inputAccessoryViewButtonLabel', 'Suivant');
  expect(screen.getByLabelText('a (°C)')).toHaveProp('inputAccessoryViewButtonLabel', 'Terminé');
  fireEvent(screen.getByLabelText('b (°C)'), 'submitEditing');
  await wait(100);
  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual([
    'a (°C)',
  ]);
});

it('counts a double tap once on a button, and twice on a stepper', async () => {
  const [onNext, onIncrease] = [jest.fn(), jest.fn()];
  await show(() => (
    <>
      <Button kind="primary" label="Next" onPress={onNext} />
      <StepButtons label="Main jet" onIncrease={onIncrease} />
    </>
  ));
  const touch = (name, timestamp) =>
    fireEvent.press(control(name), { nativeEvent: { pageX: 90, pageY: 90, timestamp } });
  for (const time of [0, 200, 900]) touch('Next', time);
  for (const time of [2000, 2200, 2400]) touch('Increase Main jet', time);
  expect(onNext).toHaveBeenCalledTimes(2);
  expect(onIncrease).toHaveBeenCalledTimes(3);
  expect(control('Decrease Main jet')).toBeDisabled();
});

it('tells a screen reader the state of a filter, a fold and a progress bar', async () => {
  const options = [
    { value: null, label: 'All tracks' },
    { value: 'sarno', label: 'Sarno' },
  ];
  await show(function Filters() {
    const [track, setTrack] = useState(null);
    return (
      <Fold label="More">
        <FilterButton label="Track" options={options} value={track} onChange={setTrack} />
        <ProgressBar label="Piston" progress={1.2} valueText="3.6 of 3 h" />
      </Fold>
    );
  });
  expect(control('More')).toBeCollapsed();
  await tap('More');
  expect(control('More')).toBeExpanded();
  await tap('Track: All tracks');
  expect(control('All tracks', 'radio')).toBeChecked();
  await tap('Sarno', 'radio');
  expect(control('Track: Sarno')).toBeCollapsed();
  expect(control('Piston', 'progressbar')).toHaveAccessibilityValue({
    now: 100,
    text: '3.6 of 3 h',
  });
});

it('mounts what lies below the edge of a page once that scrolls', async () => {
  await show(() => (
    <Page>
      <WhenReached>
        <Text>Far down</Text>
      </WhenReached>
    </Page>
  ));
  expect(screen.queryByText('Far down')).toBeNull();
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView));
  expect(await screen.findByText('Far down')).toBeOnTheScreen();
});
