export const mileageRoutes = {
  Mileage: () => require('../../features/mileage/MileageScreen').MileageScreen,
  StartJourney: () =>
    require('../../features/mileage/StartJourneyScreen').StartJourneyScreen,
  Journey: () => require('../../features/mileage/JourneyScreen').JourneyScreen,
};
