import { startPhone } from './doubles/phone';

const SITE = { lat: 53.48, lng: -2.24 };
let ui, ThemeProvider;

const start = os => {
  startPhone(os);
  ui = require('@testing-library/react-native/pure');
  ({ ThemeProvider } = require('../../src/theme'));
};
const show = element => ui.render(<ThemeProvider>{element}</ThemeProvider>);

afterEach(() => ui.cleanup());

test.each([
  ['ios', false, 1],
  ['android', true, 1],
  ['android', false, 0],
])('%s with a maps key %s mounts %i street maps', (os, hasMapsKey, count) => {
  start(os);
  require('react-native').NativeModules.BuildSettings = { hasMapsKey };
  jest.doMock('react-native-maps', () => ({
    __esModule: true,
    default: 'MapView',
    Marker: 'Marker',
  }));
  const { SiteMap } = require('../../src/device/map/SiteMap');
  const labels = { map: 'Map', site: 'Site', north: 'N', distance: String };

  const view = show(<SiteMap site={SITE} labels={labels} />);
  const map = view.getByRole('img', { name: 'Map' });
  ui.act(() => map.props.onLayout({ nativeEvent: { layout: { width: 366 } } }));

  expect(view.UNSAFE_queryAllByType('MapView')).toHaveLength(count);
  expect(view.getByText('Site')).toBeTruthy();
});

describe('the date field', () => {
  const open = (os, props) => {
    start(os);
    const dialog = { open: jest.fn() };
    jest.doMock('@react-native-community/datetimepicker', () => ({
      __esModule: true,
      default: 'DateTimePicker',
      DateTimePickerAndroid: dialog,
    }));
    const {
      DateTimeInput,
    } = require('../../src/device/dateTime/DateTimeInput');
    const onChange = jest.fn();
    const view = show(
      <DateTimeInput label="Day" onChange={onChange} {...props} />,
    );
    ui.fireEvent.press(view.getByRole('button', { name: 'Day' }));
    const picker =
      dialog.open.mock.lastCall?.[0] ??
      view.UNSAFE_getByType('DateTimePicker').props;
    return { picker, onChange };
  };

  test.each(['ios', 'android'])("keeps to the phone's own day on %s", os => {
    const { picker, onChange } = open(os, { value: '2027-06-01' });
    expect(picker.value).toEqual(new Date(2027, 5, 1));
    picker.onValueChange({}, new Date(2027, 5, 2, 0, 15));
    expect(onChange.mock.calls).toEqual([['2027-06-02']]);
  });

  test('takes the day that it opens on, as iOS reports only changes', () => {
    const { onChange } = open('ios', { min: '2999-01-01' });
    expect(onChange.mock.calls).toEqual([['2999-01-01']]);
  });
});

test('a recording is capped, and may be stopped after its cap', async () => {
  start('android');
  const recorder = {
    isRecording: false,
    startRecording: async finish =>
      finish('/cache/a.mp4', 'max-duration-reached'),
    stopRecording: () => Promise.reject(new Error('Not currently recording!')),
  };
  const createRecorder = jest.fn(async () => recorder);
  jest.doMock('react-native-vision-camera', () => ({
    Camera: 'Camera',
    CommonResolutions: {},
    useCameraDevice: () => ({ hasTorch: false }),
    usePhotoOutput: () => ({}),
    useVideoOutput: () => ({ createRecorder }),
  }));
  jest.doMock('react-native-nitro-image', () => ({}));
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    stat: async () => ({ size: 1234 }),
  }));
  const { Viewfinder } = require('../../src/device/media/Viewfinder');
  const camera = { current: null };
  show(<Viewfinder ref={camera} mode="video" />);

  const video = await camera.current.startRecording();
  await camera.current.stopRecording();

  expect(video).toMatchObject({
    uri: 'file:///cache/a.mp4',
    mime: 'video/mp4',
    bytes: 1234,
  });
  expect(createRecorder).toHaveBeenCalledWith({
    maxDuration: 60,
    maxFileSize: 100 * 1024 * 1024,
  });
});
