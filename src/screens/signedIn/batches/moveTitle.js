export const moveTitle = (t, { document, kind, reason, delta, quarantineDelta }) =>
  t(kind ? `inventory.kind.${kind}` : `inventory.move.${document?.type ?? reason}`, {
    number: document?.number,
    context: (delta || quarantineDelta) > 0 ? 'in' : undefined,
  });
