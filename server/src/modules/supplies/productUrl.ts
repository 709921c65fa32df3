const PLACEHOLDER = '{productRef}';

export function buildProductUrl(template: string, productRef: string): string {
  return template.replaceAll(PLACEHOLDER, encodeURIComponent(productRef));
}

/** The placeholder must follow the host, so that no `productRef` changes it. */
export function isProductUrlTemplate(template: string): boolean {
  return (
    /^https:\/\/[^/?#{}]+[/?#]/.test(template) && template.includes(PLACEHOLDER)
  );
}
