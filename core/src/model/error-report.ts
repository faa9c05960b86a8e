interface ErrorReport {
  exception?: { values?: { value?: string }[] };
}

/** An error message can quote an address, as a mail server's refusal does. */
export function redactEmailAddresses<Report extends ErrorReport>(report: Report): Report {
  for (const exception of report.exception?.values ?? []) {
    exception.value = exception.value?.replace(/\S{1,64}@\S+/g, '[address]');
  }
  return report;
}
