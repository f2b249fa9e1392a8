export const METRES_PER_FOOT = 0.3048;
export const PSI_PER_BAR = 14.503773773;
export const KG_PER_POUND = 0.45359237;
export const LITRES_PER_CUBIC_FOOT = 28.316846592;
export const KM_PER_MILE = 1.609344;
const ATMOSPHERE_BAR = 1.01325;

export const feetToMetres = (feet: number): number => feet * METRES_PER_FOOT;
export const psiToBar = (psi: number): number => psi / PSI_PER_BAR;
export const poundsToKg = (pounds: number): number => pounds * KG_PER_POUND;
export const fahrenheitToCelsius = (fahrenheit: number): number => ((fahrenheit - 32) * 5) / 9;
export const celsiusToFahrenheit = (celsius: number): number => (celsius * 9) / 5 + 32;
export const kelvinToCelsius = (kelvin: number): number => kelvin - 273.15;
export const celsiusToKelvin = (celsius: number): number => celsius + 273.15;

/** Imperial tanks are named by the gas they hold at working pressure, metric ones by the water they hold. */
export function tankLitres(capacityCuFt: number, workingBar: number): number {
  return (capacityCuFt * LITRES_PER_CUBIC_FOOT * ATMOSPHERE_BAR) / workingBar;
}

export function tankCuFt(volumeL: number, workingBar: number): number {
  return (volumeL * workingBar) / ATMOSPHERE_BAR / LITRES_PER_CUBIC_FOOT;
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale + 0;
}
