export const timeRoutes = {
  Timesheet: () =>
    require('../../features/timesheet/TimesheetScreen').TimesheetScreen,
  Leave: () => require('../../features/leave/LeaveScreen').LeaveScreen,
  LeaveRequest: () =>
    require('../../features/leave/LeaveRequestScreen').LeaveRequestScreen,
};
