import { useQuery } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import Notice from "../../src/components/ui/Notice";
import { getLatestCode } from "./developmentApi";

export default function LatestCodeNotice() {
  const { data, isError } = useQuery({
    queryKey: ["latestEmailedCode"],
    queryFn: () => getLatestCode(),
    gcTime: 0,
  });

  if (isError) {
    return <Notice tone="warning" message="GET /dev/emails did not answer." />;
  }
  if (!data) return <Notice tone="neutral" icon={Mail} message="No code has been emailed yet." />;
  return <Notice icon={Mail} title={`Last emailed code: ${data.code}`} message={data.email} />;
}
