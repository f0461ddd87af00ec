import type { statistics as english } from "../en/statistics";
import type { Translated } from "../types";

export const statistics: Translated<typeof english> = {
  title: "Statistik",
  emptyMessage:
    "Nach dem ersten Spiel siehst du hier den Verlauf und die Bilanz der Alleinspieler.",
  chartTitle: "Punkte nach jedem Spiel",
  penaltyChartTitle: "Strafpunkte nach jedem Spiel",
  chartLabel: "Diagramm über {{games}}. {{players}}",
  chartPlayerLabel: "{{name}}: jetzt {{total}}, Höchststand {{highest}}, Tiefststand {{lowest}}.",
  asDeclarer: "Als Alleinspieler",
  wonShare: "{{wonCount}} von {{gameCount}} gewonnen",
  bestValue: "bestes {{value}}",
  neverDeclarer: "noch kein Spiel",
  bestGame: "Bestes Spiel",
  gameTypes: "Spielarten",
  player: {
    edit: "Bearbeiten",
    rounds_one: "Runde",
    rounds_other: "Runden",
    declarerGames_one: "Alleinspiel",
    declarerGames_other: "Alleinspiele",
    winRate: "Siegquote",
    percentage: "{{percentage}}\u00A0%",
    noWinRate: "–",
    money: "Geld",
    moneyNote: "Laufende Runden zählen mit ihrem jetzigen Stand.",
    balances: { receives: "Gewonnen", owes: "Verloren", even: "Ausgeglichen" },
    recentRounds: "Letzte Runden",
    rank: "Platz {{rank}} von {{playerCount}}",
    progress: "Runde {{roundNumber}} von {{roundCount}} wird gelesen",
    emptyMessage: "Beginne eine Runde mit {{name}}, dann siehst du hier Spiele, Siege und Geld.",
    unreadable_one: "{{count}} Runde ließ sich nicht lesen und ist nicht mitgezählt.",
    unreadable_other: "{{count}} Runden ließen sich nicht lesen und sind nicht mitgezählt.",
  },
};
