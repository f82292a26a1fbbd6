import { useFormContext } from 'react-hook-form';
import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { placeOf } from '../../modules/forms/trackForm';
import { afterNaming, type VenueForm } from '../../modules/forms/venueForm';
import { afterFetch, withPressureKind } from '../../modules/forms/weatherEdits';
import { selectTracks } from '../../modules/logbook/selectors';
import { AS_EDIT } from '../fields/useValidatedForm';
import { pressureQuestion } from './pressureQuestion';
import { useWeatherRequest, type WeatherRequest } from './useWeatherRequest';

export interface VenueWeather {
  request: WeatherRequest;
  /** Waits for a running fetch and asks about a doubted pressure. `false` if either ends badly. */
  settle: () => Promise<boolean>;
}

/** Applies an edit to the `weather` and `track` sections of the surrounding form. */
export function useVenueEdit(): (edit: (form: VenueForm) => Partial<VenueForm>) => void {
  const { getValues, setValue } = useFormContext<VenueForm>();
  return (edit) => {
    const before = getValues();
    const { weather, track } = edit(before);
    if (track && track !== before.track) setValue('track', track, AS_EDIT);
    if (weather && weather !== before.weather) setValue('weather', weather, AS_EDIT);
  };
}

/** Fetches into the surrounding form. Call it above the pages, so that a fetch outlives its page. */
export function useVenueWeather(): VenueWeather {
  const locale = useLocale();
  const { ask } = useFeedback();
  const { getValues } = useFormContext<VenueForm>();
  const tracks = useAppSelector(selectTracks);
  const edit = useVenueEdit();
  const request = useWeatherRequest((air) =>
    edit(({ weather, track }) => ({
      weather: afterFetch(weather, air, placeOf(track, locale), locale),
    })),
  );

  async function settle(): Promise<boolean> {
    if (!(await request.finish())) return false;
    // A phone's keyboard may still be in the track's name.
    edit((form) => afterNaming(form, tracks, locale));
    const question = pressureQuestion(getValues('weather'), locale);
    if (!question) return true;
    const kind = await ask(question);
    if (kind) edit(({ weather }) => ({ weather: withPressureKind(weather, kind) }));
    return kind !== null;
  }

  return { request, settle };
}
