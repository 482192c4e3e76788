import { Linking, Platform } from 'react-native';
import { outsideApps } from '../outsideApps';

jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  Platform: { OS: 'ios', select: choices => choices.ios },
}));

test.each([
  ['ios', /^https:\/\/maps\.apple\.com\/\?ll=39\.9014\d+,116\.4062\d+&q=A%26B%20East$/],
  ['android', /^geo:(39\.9014\d+,116\.4062\d+)\?q=\1\(A%26B%20East\)$/],
])('the maps app on %s gets GCJ-02 and an escaped name', async (system, link) => {
  Platform.OS = system;
  await outsideApps.openInMaps({ lat: 39.9, lng: 116.4 }, 'A&B(East)');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(link));
});
