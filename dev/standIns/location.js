import { surroundings } from './surroundings';

export const location = {
  locate: async () => {
    const {
      position,
      locationDenied,
      locationMocked = false,
      locationRequests,
    } = surroundings.get();
    surroundings.set({ locationRequests: locationRequests + 1 });
    return locationDenied
      ? { problem: 'denied' }
      : { position: { ...position, mocked: locationMocked } };
  },
};
