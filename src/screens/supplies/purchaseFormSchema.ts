import { z } from 'zod';

export const purchaseFormSchema = z.object({
  siteId: z.string().min(1),
  productRef: z
    .string()
    .normalize('NFKC')
    .trim()
    .min(1, 'Enter the code from the product’s page.')
    .max(100, 'A product code has at most 100 characters.')
    .refine(
      text => !/^https?:\/\//i.test(text),
      'Enter only the product code, not the page’s address.',
    ),
});

export type PurchaseFormValues = z.infer<typeof purchaseFormSchema>;
