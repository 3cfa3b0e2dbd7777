/**
 * Where Fabric and Yoga differ from the browser that runs the journeys.
 * @jest-environment node
 */
import {render, screen} from '@testing-library/react-native';
import {Platform, StyleSheet} from 'react-native';
import {ServicesContext} from '../../src/shared/ports/ServicesContext';
import {Meter} from '../../src/shared/ui/Meter';
import {createHousehold} from '../app/household';
import {createScreenServices, renderApp} from './renderApp';

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  }),
);
afterEach(() => jest.useRealTimers());

const renderHome = async () => {
  const {ann, createSignedInPhone} = await createHousehold();
  const services = createScreenServices();
  await renderApp(
    await createSignedInPhone(ann, {platform: Platform.OS, services}),
  );
};

const getStyle = node => StyleSheet.flatten(node.props.style);

// Yoga resolves an absolute child's percentage against its parent's content box.
test("a meter's level is a percentage of a parent that fills the pill", () => {
  render(
    <ServicesContext value={createScreenServices()}>
      <Meter label="Last 7 days" value="100%" fraction={1} />
    </ServicesContext>,
  );

  const [track] = screen.toJSON().children;
  expect(getStyle(track)).toEqual(StyleSheet.absoluteFill);
  expect(getStyle(track.children.at(-1))).toMatchObject({width: '100%'});
});

// A clipping view is not flattened, so TalkBack reads its label instead of its text.
test('the view that has the Next up label does not clip', async () => {
  await renderHome();

  expect(await screen.findByLabelText(/^Next up/)).not.toHaveStyle({
    overflow: 'hidden',
  });
});
