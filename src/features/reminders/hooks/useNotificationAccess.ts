import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState } from 'react';

import { useAppResume } from '@/hooks/useAppResume';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { NotificationAccess } from '@/services/NotificationService';

/** @param isNeeded Whether a displayed reminder is on. Until then, the permission is not read. */
export function useNotificationAccess(isNeeded: boolean) {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { runOperation, hasFailed } = useAsyncOperation();
  const hasSchedulingFailed = useAppSelector((state) => state.reminderStatus.hasSchedulingFailed);
  const [access, setAccess] = useState<NotificationAccess>('granted');

  // The viewer can change the permission in the system's settings at any time. A failed read keeps the last value.
  const isObserved = isNeeded || access !== 'granted';
  const readAccess = useCallback(() => {
    if (isObserved) notifications?.getAccess().then(setAccess, () => undefined);
  }, [isObserved, notifications]);
  useEffect(readAccess, [readAccess]);
  useAppResume(readAccess);

  const restriction = access === 'denied' || (access === 'inexact' && isNeeded) ? access : null;
  return {
    restriction,
    hasFailed: hasFailed || (isNeeded && hasSchedulingFailed),
    /** Dispatches `action`. When it turns a reminder on, the permission is requested first. */
    applySwitch: (isOn: boolean, action: UnknownAction) => {
      if (!isOn) return void dispatch(action);
      void runOperation(async () => {
        const answer = (await notifications?.requestAccess()) ?? 'denied';
        setAccess(answer);
        if (answer !== 'denied') dispatch(action);
      });
    },
    openSettings: () => {
      if (notifications && restriction) void runOperation(() => notifications.openSettings(restriction));
    },
  };
}
