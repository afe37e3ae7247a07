import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { devicesInUse } from '@/lib/rules/logbook/devices';
import type { DeviceType } from '@/lib/rules/logbook/records';
import { likelyDevice } from '@/lib/rules/sites/likelyDevice';
import { HOUR } from '@/lib/rules/time/instants';
import { session, useApp } from '@/lib/state/store';

function likelyDeviceId(): string | undefined {
  return likelyDevice(session.store.getState().logbook, session.now())?.id;
}

/** Starts on the device most likely to be changed, and then follows the user. */
export function useSelectedDevice(): [DeviceType | undefined, (id: string) => void] {
  const devices = devicesInUse(useApp((state) => state.logbook.deviceTypes));
  const [id, setId] = useState(likelyDeviceId);

  // Phones keep an app alive for days, so coming back after a while is a launch as the user sees it.
  useEffect(() => {
    let leftAt = Infinity;
    const watch = AppState.addEventListener('change', (status) => {
      if (status === 'background') leftAt = Date.now();
      if (status !== 'active') return;
      if (Date.now() - leftAt > HOUR) setId(likelyDeviceId());
      leftAt = Infinity;
    });
    return () => watch.remove();
  }, []);

  const withId = (wanted?: string): DeviceType | undefined => devices.find((device) => device.id === wanted);
  return [withId(id) ?? withId(likelyDeviceId()), setId];
}
