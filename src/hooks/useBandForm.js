import { DEFAULT_CURRENCY } from "../utils/currencies";
import { formatFeeInput, parseFee } from "../validation/fee";
import useApiForm from "./useApiForm";
import { useSaveBandMutation } from "./useBands";

const NEW_BAND_VALUES = {
  name: "",
  styles: [],
  biography: "",
  homePoint: null,
  radiusKm: 50,
  minFee: "",
  currency: DEFAULT_CURRENCY,
  riderItems: [],
};

function buildFormValues(band) {
  const { name, styles, biography, radiusKm, currency, riderItems } = band;
  const homePoint = { lat: band.homeLat, lng: band.homeLng };
  const minFee = formatFeeInput(band.minFee);
  return { name, styles, biography, homePoint, radiusKm, minFee, currency, riderItems };
}

function buildRequest({ homePoint, minFee, ...values }) {
  return { ...values, homeLat: homePoint.lat, homeLng: homePoint.lng, minFee: parseFee(minFee) };
}

/** A form that updates `band`, or creates one if there is none. */
export default function useBandForm({ band, onSuccess }) {
  const saveBand = useSaveBandMutation(band?.id);
  return useApiForm({
    defaultValues: band ? buildFormValues(band) : NEW_BAND_VALUES,
    onSubmit: (values) => saveBand.mutateAsync(buildRequest(values)),
    onSuccess,
  });
}
