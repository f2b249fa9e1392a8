import type { Position } from '@scuba-social/core/common';
import { type Report, type ReportInput, type ReportType, reportInputSchema } from '@scuba-social/core/reports';
import { displayValue, parseTypedNumber, type Quantity, type Units, unitOf } from '@scuba-social/core/units';
import * as z from 'zod';

export interface ReportForm extends Pick<ReportInput, 'severity' | 'siteId' | 'text' | 'photoIds'> {
  type: ReportType | null;
  place: 'site' | 'point';
  position: Position | null;
  /** As typed, in the diver's units. */
  waterTempC: string;
  visibilityM: string;
  current: NonNullable<ReportInput['current']> | 'unknown';
}

const typed = (quantity: Quantity, stored: number | null, units: Units): string =>
  stored === null ? '' : String(displayValue(quantity, stored, units));

export function formOf(report: Report | undefined, siteId: string | undefined, units: Units): ReportForm {
  const position = report?.siteId === null ? { lat: report.lat, lng: report.lng } : null;
  return {
    type: report?.type ?? null,
    severity: report?.severity ?? 'info',
    place: position ? 'point' : 'site',
    siteId: report?.siteId ?? siteId ?? null,
    position,
    text: report?.text ?? '',
    photoIds: report?.photoIds ?? [],
    waterTempC: typed('temperature', report?.waterTempC ?? null, units),
    visibilityM: typed('depth', report?.visibilityM ?? null, units),
    current: report?.current ?? 'unknown',
  };
}

/** Turns the form into the API's input and checks it by the API's rules. */
export function reportFormSchema(report: Report | undefined, units: Units): z.ZodType<ReportInput, ReportForm> {
  function metric(quantity: Quantity, text: string, stored: number | null): number | null {
    // A reading that was only rounded for display must not count as an edit, which would clear the verifications.
    if (text === typed(quantity, stored, units)) return stored;
    const value = parseTypedNumber(text);
    return value === null ? null : unitOf(quantity, units).toMetric(value);
  }

  return z.custom<ReportForm>().transform(({ type, severity, text, photoIds, ...form }, context) => {
    const place = form.place === 'site' ? { siteId: form.siteId } : form.position;
    const readings = type === 'conditions' && {
      waterTempC: metric('temperature', form.waterTempC, report?.waterTempC ?? null),
      visibilityM: metric('depth', form.visibilityM, report?.visibilityM ?? null),
      current: form.current === 'unknown' ? null : form.current,
    };
    const { data, error } = reportInputSchema.safeParse({ type, severity, text, photoIds, ...place, ...readings });
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return data ?? z.NEVER;
  });
}
