import type { Connectivity } from '../connectivity';

const EVENTS = ['online', 'offline'];

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe: (onChange) => {
    EVENTS.forEach((event) => window.addEventListener(event, onChange));
    return () => EVENTS.forEach((event) => window.removeEventListener(event, onChange));
  },
};
