import { purchaseFormSchema } from './purchaseFormSchema';

const parseProductRef = productRef =>
  purchaseFormSchema.safeParse({ siteId: 'home-supply', productRef });

it.each([' HS-1001\n', 'ＨＳ－１００１'])(
  'the product code %j is saved as HS-1001',
  input => {
    expect(parseProductRef(input).data?.productRef).toBe('HS-1001');
  },
);

it('a pasted URL gets an error that asks for the code', () => {
  const { error } = parseProductRef('https://home-supply.example/HS-1001');

  expect(error?.issues).toMatchObject([
    { message: 'Enter only the product code, not the page’s address.' },
  ]);
});
