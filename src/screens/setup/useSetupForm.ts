import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { SetupFields, SetupForm } from '../../modules/forms/setupForm';

export function useSetupForm(): UseFormReturn<SetupForm, unknown, SetupFields> {
  return useFormContext<SetupForm, unknown, SetupFields>();
}
