import type { HouseRules, Rate, Round } from "../schema/round";

/** What a new round takes over from an earlier one. */
export interface RoundTemplate
  extends Rate,
    Pick<Round, "title" | "method" | "bierlachsLimit" | "currency" | "settlementMode">,
    Pick<Round, "seatOrder" | "dealerId"> {
  houseRules: HouseRules;
}

function getHouseRules(round: Round): HouseRules {
  const { listLength, officialFivePlayerTable, schieberamsch, bockTriggers, ramschAfterBock } =
    round;
  return { listLength, officialFivePlayerTable, schieberamsch, bockTriggers, ramschAfterBock };
}

/** The template's first dealer is the round's next dealer. */
export function getRoundTemplate(round: Round): RoundTemplate {
  return {
    title: round.title,
    method: round.method,
    bierlachsLimit: round.bierlachsLimit,
    rateCents: round.rateCents,
    rateDivisor: round.rateDivisor,
    currency: round.currency,
    settlementMode: round.settlementMode,
    seatOrder: round.seatOrder,
    dealerId: round.dealerId,
    houseRules: getHouseRules(round),
  };
}
