/** What a year saves over twelve months, in whole percent. It rounds down, so as never to overstate. */
export function yearlySaving(monthly: number, yearly: number) {
  // Thousandths are whole in every currency, and keep the division exact.
  const [byMonth, byYear] = [Math.round(monthly * 12_000), Math.round(yearly * 1_000)];
  return byYear < byMonth ? Math.floor((100 * (byMonth - byYear)) / byMonth) : 0;
}
