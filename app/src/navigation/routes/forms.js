export const formRoutes = {
  Form: () => require('../../features/forms/FormScreen').FormScreen,
  FormReview: () =>
    require('../../features/forms/FormReviewScreen').FormReviewScreen,
  SubmittedForm: () =>
    require('../../features/forms/SubmittedFormScreen').SubmittedFormScreen,
  Vehicles: () =>
    require('../../features/vehicles/VehiclesScreen').VehiclesScreen,
};
