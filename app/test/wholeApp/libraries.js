// The native side of each library, for the app's real adapters to run on.
import { Buffer } from 'node:buffer';
import { createGeolocation } from '../device/doubles/geolocation';
import { encode, installNitroImage } from '../device/doubles/nitroImage';
import { installNotifee } from '../device/doubles/notifee';
import { INSETS } from './safeAreas';

const PICKER_SLIDES_MS = 500;
const PHOTO = encode({ width: 80, height: 60, pixels: new Uint32Array(4800) });

const pathOf = uri => uri.replace('file://', '');
const asDefault = component => ({ __esModule: true, default: component });

const installFiles = (server, images) => {
  const disk = new Map();
  const under = folder =>
    [...disk.keys()].filter(path => `${path}/`.startsWith(`${folder}/`));
  const download = async ({ fromUrl: url, toFile, headers }) => {
    const reply = await server.adapter({ method: 'get', url, headers });
    disk.set(toFile, Buffer.from(reply.data));
    return { statusCode: reply.status };
  };

  Object.assign(require('@dr.pogodin/react-native-fs'), {
    DocumentDirectoryPath: '/documents',
    mkdir: async () => {},
    exists: async path => under(path).length > 0,
    readdir: async path => under(path).map(each => each.split('/').pop()),
    readFile: async (uri, encoding) => disk.get(pathOf(uri)).toString(encoding),
    unlink: async path => disk.delete(path),
    moveFile: async (from, to) => {
      disk.set(to, disk.get(from) ?? images.fileAt(from).bytes);
      disk.delete(from);
    },
    downloadFile: options => ({ promise: download(options) }),
  });
  return disk;
};

const installNetwork = disk => {
  const socket = {
    hear: type => socket.onmessage({ data: JSON.stringify({ type }) }),
    send: text => socket.hear(text.includes('hello') ? 'ready' : 'pong'),
    close() {},
  };
  global.WebSocket = jest.fn(() => {
    Promise.resolve().then(() => socket.onopen());
    return socket;
  });

  // React Native's FormData takes a file by its address.
  const { append } = FormData.prototype;
  jest
    .spyOn(FormData.prototype, 'append')
    .mockImplementation(function (name, value) {
      const file = value.uri && [disk.get(pathOf(value.uri))];
      append.call(this, name, file ? new Blob(file, value) : value);
    });
  return socket;
};

const installSignal = server => {
  const listeners = new Set();
  const signal = {
    isConnected: true,
    set(isConnected) {
      signal.isConnected = isConnected;
      listeners.forEach(listener => listener({ isConnected }));
    },
  };
  require('@react-native-community/netinfo').addEventListener = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  require('axios').defaults.adapter = async config => {
    if (!signal.isConnected) throw new Error('Network Error');
    return server.adapter(config);
  };
  return signal;
};

const installCamera = images => {
  const { useEffect, useEffectEvent } = require('react');
  const { Images } = require('react-native-nitro-image');
  const capturePhoto = async () => ({
    toImageAsync: () => Images.loadFromFileAsync(images.addFile(PHOTO)),
    dispose() {},
  });
  const Camera = ({ onStarted }) => {
    const start = useEffectEvent(onStarted);
    useEffect(() => start(), []);
    return null;
  };

  jest.doMock('react-native-vision-camera', () => ({
    Camera,
    CommonResolutions: {},
    useCameraDevice: () => ({ hasTorch: true }),
    usePhotoOutput: () => ({ capturePhoto }),
    useVideoOutput: () => ({}),
  }));
};

/** iOS presents nothing while the picker or another modal is on its way out. */
const installModals = (os, images) => {
  const { createElement, useLayoutEffect } = require('react');
  let busyUntil = 0;
  const dismiss = ms => {
    busyUntil = Date.now() + ms;
  };

  const Modal = props => {
    useLayoutEffect(() => {
      if (os === 'ios' && Date.now() < busyUntil) {
        console.error('Attempt to present a modal during a dismissal');
      }
      return () => dismiss(1);
    }, []);
    return createElement('Modal', props);
  };
  jest.spyOn(require('react-native'), 'Modal', 'get').mockReturnValue(Modal);
  jest.doMock('react-native-image-picker', () => ({
    launchImageLibrary: async () => {
      dismiss(PICKER_SLIDES_MS);
      return { assets: [{ uri: images.addFile(PHOTO) }] };
    },
  }));
};

const installKeychain = () => {
  let entry = false;
  jest.doMock('react-native-keychain', () => ({
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) => (entry = { password }),
    resetGenericPassword: async () => (entry = false),
  }));
};

const installViews = () => {
  require('react-native-safe-area-context').initialWindowMetrics.insets =
    INSETS;
  jest.doMock('react-native-maps', () => ({
    ...asDefault('MapView'),
    Circle: 'MapCircle',
    Marker: 'MapMarker',
    Polyline: 'MapPolyline',
  }));
  jest.doMock('@react-native-community/datetimepicker', () => ({
    ...asDefault('DateTimePicker'),
    DateTimePickerAndroid: { open: jest.fn() },
  }));
  jest.doMock('react-native-pdf', () => asDefault('Pdf'));
  jest.doMock('react-native-video', () => asDefault('Video'));
  jest.doMock('react-native-webview', () => ({ WebView: 'WebView' }));
  jest.doMock('react-native-blob-util', () => ({}));
};

/** Gives what a test can work from outside the app: `{gps, signal, socket, tray}`. */
export const installLibraries = (phone, server) => {
  const images = installNitroImage(phone.os);
  const { gps, library } = createGeolocation(phone);
  jest.doMock('@react-native-community/geolocation', () => library);
  installCamera(images);
  installModals(phone.os, images);
  installKeychain();
  installViews();
  const socket = installNetwork(installFiles(server, images));
  return { gps, signal: installSignal(server), socket, tray: installNotifee() };
};
