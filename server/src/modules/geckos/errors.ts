export const GECKO_ERRORS = {
  id_code_taken: 409,
  date_in_future: 422,
  lethal_genotype: 422,
  too_many_alleles: 422,
  too_many_traits: 422,
} as const;
