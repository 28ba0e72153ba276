export type ProgressParams = {
  AddWeight: undefined;
  WeightImport: undefined;
};

export const progressRoutes = <></>;
