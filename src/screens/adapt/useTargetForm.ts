import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { Venue, VenueForm } from '../../modules/forms/venueForm';

export function useTargetForm(): UseFormReturn<VenueForm, unknown, Venue> {
  return useFormContext<VenueForm, unknown, Venue>();
}
