interface ErrorReport {
  exception?: { values?: { value?: string }[] };
}

/** An error message can quote an address, as a mail server's refusal does. */
export function redactAddressesInText(text: string): string {
  return text.replace(/\S{1,64}@\S+/g, '[address]');
}

export function redactEmailAddresses<Report extends ErrorReport>(report: Report): Report {
  for (const exception of report.exception?.values ?? []) {
    exception.value &&= redactAddressesInText(exception.value);
  }
  return report;
}
