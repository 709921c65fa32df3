import { getLocales } from 'expo-localization';

export function getTemperatureUnit(): '°C' | '°F' {
  return getLocales()[0].temperatureUnit === 'fahrenheit' ? '°F' : '°C';
}

export function toFahrenheit(temperatureC: number): number {
  return Math.round(temperatureC * 1.8 + 32);
}

/** Whole degrees in the phone's unit. */
export function toPhoneDegrees(temperatureC: number): number {
  return getTemperatureUnit() === '°F'
    ? toFahrenheit(temperatureC)
    : Math.round(temperatureC);
}

/** "40°C (104°F)", because care labels print Celsius whatever the phone's unit. */
export function formatBothUnits(temperatureC: number): string {
  return `${temperatureC}°C (${toFahrenheit(temperatureC)}°F)`;
}
