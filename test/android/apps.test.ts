import { createApps } from '@/native/android/apps';
import { createNativeModules } from './nativeModules';

test('an app with two launcher icons is listed once, under the first', async () => {
    const { Apps } = createNativeModules();
    const search = { packageName: 'com.example.search', label: 'Search' };
    const maps = { packageName: 'com.example.maps', label: 'Maps' };
    Apps.launcherEntries.mockResolvedValue([search, maps, { ...search, label: 'Voice search' }]);
    expect(await createApps(Apps).list()).toEqual([search, maps]);
});

test('an icon is an image URI, or null once the app is gone', async () => {
    const { Apps } = createNativeModules();
    Apps.icon.mockResolvedValueOnce('iVBOR').mockResolvedValueOnce(null);
    const apps = createApps(Apps);
    expect(await apps.icon('com.example.maps')).toBe('data:image/png;base64,iVBOR');
    expect(await apps.icon('com.example.maps')).toBeNull();
});
