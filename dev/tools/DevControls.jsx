import { Avatar, ChipRow, ListRow, ListSkeleton, QueryView, SectionHeader, SwitchRow } from "../../app/components/ui";
import { formatPhoneNumber } from "../../app/utils/phone";
import { useDevControls } from "./useDevControls";

const CLOCK_STEPS = [
  { value: 60, label: "+1 min" },
  { value: 5 * 60, label: "+5 min" },
  { value: 30 * 60, label: "+30 min" },
  { value: 24 * 60 * 60, label: "+1 day" },
];

const DevControls = () => {
  const { loginsQuery, isSimulationEnabled, signIn, setSimulation, advanceClock } = useDevControls();

  const renderLogin = ({ phone, name, role, pin }) => (
    <ListRow
      key={phone}
      leading={<Avatar name={name} size={40} />}
      title={`${name} (${role})`}
      subtitle={`${formatPhoneNumber(phone)} · PIN ${pin}`}
      onPress={() => signIn({ phone, name })}
    />
  );

  return (
    <>
      <SectionHeader title="Sign in as" isOverline />
      <QueryView query={loginsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) => items.map(renderLogin)}
      </QueryView>
      <SwitchRow
        icon="play"
        title="Simulation"
        subtitle="Drivers, restaurants and top-up payments"
        value={isSimulationEnabled}
        onValueChange={(isEnabled) => setSimulation({ isEnabled })}
      />
      <SectionHeader title="Advance the server clock" isOverline />
      <ChipRow isWrapped options={CLOCK_STEPS} onChange={(advanceSeconds) => advanceClock({ advanceSeconds })} />
    </>
  );
};

export default DevControls;
