function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Splits `total` in proportion to `weights`, in integers that add up to `total`. */
function splitProRata(total, weights) {
  const weightSum = sumValues(weights) || 1;
  let cumulativeWeight = 0;
  let allocated = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const share = Math.round((total * cumulativeWeight) / weightSum) - allocated;
    allocated += share;
    return share;
  });
}

/** Shares the exports of one interval's `readings` among its importers, pro rata. */
export function allocateInterval(readings) {
  const exportsWh = readings.map((reading) => reading.exportWh);
  const importsWh = readings.map((reading) => reading.meterImportWh);
  const sharedWh = Math.min(sumValues(exportsWh), sumValues(importsWh));
  const givenWh = splitProRata(sharedWh, exportsWh);
  const receivedWh = splitProRata(sharedWh, importsWh);
  return readings.map(({ meterId, start, exportWh }, index) => ({
    meterId,
    start,
    sharedReceivedWh: receivedWh[index],
    sharedGivenWh: givenWh[index],
    surplusWh: exportWh - givenWh[index],
  }));
}
