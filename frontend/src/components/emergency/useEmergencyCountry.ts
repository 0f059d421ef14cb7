import { EMERGENCY_NUMBERS, type Country } from '../../config/emergencyNumbers';
import { deviceCountry } from '../../device/locale';
import { useAppSelector } from '../../store';

/** The chosen country, or else the device's; undefined when we hold no numbers for it. */
export function useEmergencyCountry(): Country | undefined {
  const country = useAppSelector((state) => state.preferences.emergencyCountry) ?? deviceCountry();
  return country in EMERGENCY_NUMBERS ? (country as Country) : undefined;
}
