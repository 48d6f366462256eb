/** Matches a point or a direction to this many decimal places. */
export const closeTo = (vector, digits = 5) => vector.map((value) => expect.closeTo(value, digits));
