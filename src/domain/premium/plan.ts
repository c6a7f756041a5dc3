import { z } from "zod";

export const FREE_CUSTOM_ITEMS = 20;

export const planSchema = z.object({
  premium: z.boolean(),
  premiumExpiresAt: z.string().nullable(),
});

export type Plan = z.infer<typeof planSchema>;

export const hasPremium = ({ premium, premiumExpiresAt }: Plan, now: Date): boolean =>
  premium && (premiumExpiresAt === null || new Date(premiumExpiresAt) > now);

/** What the user already has stays editable after Premium lapses. */
export const maySaveCustomItem = (
  id: string,
  ownItems: readonly { id: string }[],
  plan: Plan,
  now: Date,
): boolean =>
  ownItems.length < FREE_CUSTOM_ITEMS ||
  ownItems.some((item) => item.id === id) ||
  hasPremium(plan, now);
