import ListGroup from '../../components/ListGroup';
import SwitchRow from '../../components/SwitchRow';

/** @param {{value: boolean, onChange: (value: boolean) => void}} props */
export default function ShuffleSwitch({value, onChange}) {
  return (
    <ListGroup>
      <SwitchRow
        icon="shuffle-variant"
        title="Shuffle"
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
