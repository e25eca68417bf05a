export const LEGAL_PAGE_NAMES = ["terms", "rules", "privacy", "support", "delete-account"] as const;

export type LegalPageName = (typeof LEGAL_PAGE_NAMES)[number];

export interface LegalPage {
  title: string;
  intro: string;
  sections: [heading: string, text: string][];
}

/** One language's pages. The operator's name and address follow every page. */
export interface LegalContent {
  operatorLabel: string;
  contactLabel: string;
  pages: Record<LegalPageName, LegalPage>;
}
