export type StationRoutes = {
  StationHome: undefined;
  StationStatus: undefined;
  StationSetupAgain: undefined;
};
