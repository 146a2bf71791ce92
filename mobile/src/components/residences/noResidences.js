/** The empty state of an organization, or a manager, without residences. */
export const noResidences = (mayAdd, navigation) => ({
  icon: 'home-city-outline',
  title: 'No residences yet',
  message: mayAdd
    ? 'Add a residence and its units, and you can start booking stays.'
    : 'Ask an administrator to assign you a residence.',
  action: mayAdd && {
    title: 'Add your first residence',
    onPress: () => navigation.navigate('ResidenceForm'),
  },
});
