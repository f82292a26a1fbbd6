import { confirmFitted } from '../../../src/modules/pit/fitted';

/** Confirms the parts of the setup with this id, with any changes, as fitted in its engine. */
export const fitIn =
  (setupId: string, changes = {}) =>
  (dispatch, getState) => {
    const { engineId, carb } = getState().logbook.setups[setupId];
    dispatch(confirmFitted(engineId, { ...carb, ...changes }));
  };
