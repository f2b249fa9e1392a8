const USUAL_WAIT_S = 180;

/** The computers go on recording for a while after surfacing, which is not part of the dive. */
export function withoutSurfaceWait(recordedS: number, waitS: number = USUAL_WAIT_S): number {
  return recordedS >= waitS ? recordedS - waitS : recordedS;
}
