import type { Duration } from "date-fns";
import type { Illustration } from "./illustrations.ts";

export interface SampleMessage {
  from: string;
  text?: string;
  illustration?: Illustration;
  /** Quotes the recipient's first public gecko. */
  subjectType?: "gecko" | "pairing";
}

export interface SampleConversation {
  handles: [string, string];
  /** The age of the last message. */
  age: Duration;
  /** How many of the last messages are unread. */
  unreadCount?: number;
  messages: SampleMessage[];
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    handles: ["tom_k", "fernhouse"],
    age: { minutes: 8 },
    unreadCount: 2,
    messages: [
      { from: "tom_k", text: "Is the lavender girl from your last post still with you?" },
      { from: "fernhouse", text: "She is! Here she is this morning." },
      { from: "fernhouse", illustration: "lavender-pinstripe-leaf" },
      { from: "tom_k", text: "Beautiful. I ran the pairing check: unrelated to all of mine." },
      { from: "fernhouse", text: "I’ll transfer her record with the full weight history." },
      { from: "fernhouse", text: "Iris is ready whenever you are." },
    ],
  },
  {
    handles: ["nordgeck", "fernhouse"],
    age: { hours: 2 },
    unreadCount: 1,
    messages: [
      {
        from: "nordgeck",
        text: "This one came up as a top match for my axanthic project. Open to a breeding loan?",
        subjectType: "pairing",
      },
      { from: "fernhouse", text: "Possibly, after the cooling period. How do you quarantine?" },
      { from: "nordgeck", text: "Ninety days in a separate room, with two faecal tests." },
    ],
  },
  {
    handles: ["seoulcrest", "fernhouse"],
    age: { days: 1 },
    unreadCount: 1,
    messages: [
      { from: "seoulcrest", text: "What incubation temperature gave you those crests?" },
      { from: "fernhouse", text: "A steady 21 °C. They take about 100 days, but it’s worth it." },
      { from: "seoulcrest", text: "I’ll try it with the next clutch. 감사합니다!" },
    ],
  },
  {
    handles: ["lotte_v", "fernhouse"],
    age: { days: 3 },
    messages: [
      { from: "lotte_v", text: "Will you bring this one to Houten?", subjectType: "gecko" },
      { from: "fernhouse", text: "Only photos, but come and say hello. See you at the expo!" },
    ],
  },
  {
    handles: ["polder_pins", "fernhouse"],
    age: { days: 12 },
    messages: [
      { from: "polder_pins", text: "Did the last egg from that clutch hatch?" },
      { from: "fernhouse", illustration: "lilly-white-leaf" },
    ],
  },
  {
    handles: ["tom_k", "mossy"],
    age: { hours: 5 },
    messages: [
      { from: "tom_k", text: "The damp tub worked, all toes are clear. Thank you!" },
      { from: "mossy", text: "Great. Something rough to rub against helps next time." },
      { from: "tom_k", text: "Cork or bamboo?" },
      { from: "mossy", text: "Cork bark, every time." },
    ],
  },
  {
    handles: ["tom_k", "rheincrest"],
    age: { days: 1 },
    unreadCount: 1,
    messages: [
      { from: "tom_k", text: "Do you still have a spare 45 × 45 × 60 terrarium?" },
      { from: "rheincrest", text: "One left, planted. You can collect it on Sunday." },
    ],
  },
  {
    handles: ["tom_k", "jana_terra"],
    age: { days: 4 },
    messages: [
      { from: "jana_terra", text: "How is the little tiger settling in?" },
      { from: "tom_k", illustration: "orange-tiger-branch" },
    ],
  },
  {
    handles: ["mod_ines", "crestas_bcn"],
    age: { days: 2 },
    messages: [
      { from: "crestas_bcn", text: "Thanks for dealing with the copied photos so quickly." },
      { from: "mod_ines", text: "Any time. Report it again if they come back." },
    ],
  },
  {
    handles: ["cheapcrests", "marco_viv"],
    age: { days: 9 },
    messages: [
      { from: "marco_viv", text: "Do you have weights and hatch dates for the juveniles?" },
      { from: "cheapcrests", text: "I don’t keep track of that." },
    ],
  },
];
